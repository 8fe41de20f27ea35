export function PushPermissionPrompt(): null {
  return null;
}
