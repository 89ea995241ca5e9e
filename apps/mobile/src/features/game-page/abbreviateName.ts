/** Returns "A. Fantilli" for "Adam Fantilli". A single name and initials such as "J.T." stay as they are. */
export function abbreviateName(fullName: string): string {
  const [givenName = '', ...otherNames] = fullName.split(' ');
  if (otherNames.length === 0 || givenName.endsWith('.')) return fullName;
  return [`${givenName.charAt(0)}.`, ...otherNames].join(' ');
}
