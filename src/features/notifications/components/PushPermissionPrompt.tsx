export function PushPermissionPrompt(_props: { placement?: 'trip' | 'profile' }): null {
  return null;
}
