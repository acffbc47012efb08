/** Each rule says what every kind of caller gets: `ok`, or the code of a refusal. */
const noSession = { signedOut: 'signedOut', expired: 'signedOut', deactivated: 'accessRestricted' };

const rule = (operatorOutside, leadOutside, operator, lead, admin) => ({
  outcomes: { ...noSession, operatorOutside, leadOutside, operator, lead, admin },
});

export const staff = rule('ok', 'ok', 'ok', 'ok', 'ok');
export const staffInScope = rule('notFound', 'notFound', 'ok', 'ok', 'ok');
export const scanners = rule('outsideYourZones', 'outsideYourZones', 'ok', 'ok', 'ok');
export const leads = rule('leadsOnly', 'ok', 'leadsOnly', 'ok', 'ok');
export const leadsInScope = rule('leadsOnly', 'notFound', 'leadsOnly', 'ok', 'ok');
/** A plan passes over a task that is missing, forbidden or changed alike. */
export const publishers = rule('leadsOnly', 'planOutdated', 'leadsOnly', 'ok', 'ok');
export const admins = rule('adminsOnly', 'adminsOnly', 'adminsOnly', 'adminsOnly', 'ok');
/** For a thing that the operator made. */
export const itsOwner = rule('notFound', 'notFound', 'ok', 'notFound', 'notFound');

/** A session makes no difference. */
export const everyoneGets = (outcome) => ({
  outcomes: Object.fromEntries(Object.keys(staff.outcomes).map((caller) => [caller, outcome])),
});

/**
 * For lists and counts. Outsiders get the very answer that they got before the unit existed, and
 * the others get a different one.
 */
export const filteredFor = ({ outcomes }) => ({ outcomes, isFiltered: true });
