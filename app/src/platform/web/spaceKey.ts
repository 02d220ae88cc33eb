/** react-native-web activates only buttons with Space, but users expect it of these roles too. */
const SPACE_ACTIVATED_ROLES = '[role="checkbox"], [role="radio"], [role="tab"]';

export function handleSpaceKey(event: KeyboardEvent): void {
  if (event.key === ' ' && event.target instanceof HTMLElement && event.target.matches(SPACE_ACTIVATED_ROLES)) {
    event.preventDefault();
    event.target.click();
  }
}
