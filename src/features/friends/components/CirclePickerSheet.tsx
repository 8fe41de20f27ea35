export function CirclePickerSheet(_props: {
  isOpen: boolean;
  selectedCircleId: string | null;
  onSelect: (circleId: string) => void;
  onClose: () => void;
}): null {
  return null;
}
