import { Keyboard } from 'react-native';
import { create } from 'zustand';

import { type ButtonVariant } from './Button';
import { type IconName } from './Icon';

interface DialogContent {
  title: string;
  message: string;
  icon?: IconName;
  cancelLabel?: string;
}

interface DialogChoice {
  label: string;
  variant: ButtonVariant;
}

interface OpenDialog extends DialogContent {
  choices: DialogChoice[];
  close: (choiceIndex: number | null) => void;
}

export const useDialogStore = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

/** Resolves to the value of the chosen button, or to null when the user cancels. */
export function chooseAction<Value>(
  request: DialogContent & { choices: (DialogChoice & { value: Value })[] },
): Promise<Value | null> {
  Keyboard.dismiss();
  useDialogStore.getState().dialog?.close(null);
  return new Promise((resolve) => {
    function closeDialog(choiceIndex: number | null): void {
      useDialogStore.setState({ dialog: null });
      resolve(choiceIndex === null ? null : (request.choices[choiceIndex]?.value ?? null));
    }
    useDialogStore.setState({ dialog: { ...request, close: closeDialog } });
  });
}

/** Asks before a destructive action. `message` names what goes with it. */
export async function confirmAction(request: DialogContent & { confirmLabel: string }): Promise<boolean> {
  const choice = await chooseAction({
    ...request,
    choices: [{ label: request.confirmLabel, variant: 'destructive', value: true }],
  });
  return choice !== null;
}
