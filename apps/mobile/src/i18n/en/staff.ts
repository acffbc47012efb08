import type { Role } from '@fleet/domain/staff';

export const staff = {
  search: 'Search by name, e-mail or unit',
  invite: 'Invite someone',
  name: 'Name',
  email: 'Work e-mail',
  role: 'Role',
  units: 'Units',
  account: 'Account',
  noUnits: 'No unit',
  noUnitsWarning: 'Without a unit, this person sees no vehicles.',
  roleHint: {
    operator: 'Works on the vehicles and tasks of their units.',
    lead: 'Also hands out work, and manages their units and those below.',
    admin: 'Sees everything, and manages staff and vehicles.',
  } satisfies Record<Role, string>,
  standing: { active: 'Active', onDuty: 'On duty', invited: 'Invited', deactivated: 'Deactivated' },
  sendInvitation: 'Send invitation',
  invitationSent: 'Invitation sent',
  invitationFailed: 'Added, but the e-mail could not be sent',
  inviteAgain: 'Invite again',
  saved: 'Changes saved',
  deactivate: {
    action: 'Deactivate',
    question: 'Deactivate {{name}}?',
    message: 'They are signed out at once, and their open work goes back to its unit.',
    done: 'Account deactivated',
  },
  reactivate: {
    action: 'Reactivate',
    question: 'Reactivate {{name}}?',
    message: 'They can sign in again, with the passkeys that they had.',
    done: 'Account reactivated',
  },
  resetPasskeys: {
    action: 'Reset passkeys',
    question: 'Reset the passkeys of {{name}}?',
    message: 'They are signed out everywhere, and set up a new passkey with an e-mailed code.',
    done: 'Passkeys reset',
  },
} as const;
