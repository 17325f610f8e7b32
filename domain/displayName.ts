import { LIMITS } from './limits';

/** Capitalizes the words before the `@` of `email`, without any `+tag`. */
export function suggestDisplayName(email: string): string {
  return email
    .replace(/[+@].*/, '')
    .split(/[._-]+/)
    .filter(Boolean)
    .map(word => word.charAt(0).toUpperCase() + word.slice(1))
    .join(' ')
    .slice(0, LIMITS.displayName.max);
}
