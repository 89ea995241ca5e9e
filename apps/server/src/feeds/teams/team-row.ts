/** `primaryColor` is the jersey's body and `secondaryColor` its stripes, both as #RRGGBB. */
export type TeamRow = [
  id: string,
  abbrev: string,
  name: string,
  shortName: string,
  primaryColor: string,
  secondaryColor: string,
];
