import type { Role } from '@fleet/domain/staff';

function person(login: string, displayName: string, role: Role, units: string[], active = true) {
  return { email: `${login}@fleet.example`, displayName, role, units, active };
}

/** In a city without these units, they all belong to its topmost one. */
export const people = {
  omar: person('omar', 'Omar Haddad', 'operator', ['Centre']),
  lena: person('lena', 'Lena Fischer', 'lead', ['North Bank']),
  ayse: person('ayse', 'Ayşe Demir', 'admin', ['Sampletown']),
  priya: person('priya', 'Priya Nair', 'operator', ['North Bank', 'Centre']),
  tom: person('tom', 'Tom Okafor', 'operator', ['South Bank', 'Harbour']),
  marco: person('marco', 'Marco Rossi', 'lead', ['South Bank']),
  jonas: person('jonas', 'Jonas Berg', 'operator', ['North Bank']),
  mei: person('mei', 'Mei Tanaka', 'operator', ['Centre']),
  sara: person('sara', 'Sara Costa', 'operator', ['Harbour']),
  dan: person('dan', 'Dan Brooks', 'operator', ['Centre'], false),
};
export type Person = ReturnType<typeof person>;
