export function PermissionGateScreen(): null {
  return null;
}
