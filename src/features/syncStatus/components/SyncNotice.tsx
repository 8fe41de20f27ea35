export function SyncNotice(_props: { isFloating?: boolean; style?: object }): null {
  return null;
}
