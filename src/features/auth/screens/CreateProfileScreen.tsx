export function CreateProfileScreen(): null {
  return null;
}
