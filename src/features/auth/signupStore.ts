import { create } from 'zustand';

import { type Schemas } from '../../api/types';

/** Sign-up needs both values, and the user may obtain them in either order. */
interface SignupState {
  /** The invite that the user accepted while signed out. */
  inviteCode: string | null;
  /** The verified address that has no account. */
  identity: Schemas['SignupRequired'] | null;
}

export const useSignupStore = create<SignupState>(() => ({ inviteCode: null, identity: null }));

export function resetSignup(): void {
  useSignupStore.setState(useSignupStore.getInitialState());
}
