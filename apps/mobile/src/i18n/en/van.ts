import type { Destination } from '@fleet/domain/custody';

export const van = {
  count_one: '{{count}} vehicle on board',
  count_other: '{{count}} vehicles on board',
  empty: {
    title: 'Your van is empty',
    message: 'A vehicle that you collect stays here until you scan it out or hand it over.',
  },
  scanOut: 'Scan out',
  load: 'Load from a depot',
  scan: {
    title: 'Scan in or out',
    where: 'Where the vehicles go',
    to: { depot: 'Depot', street: 'Street', van: 'My van' } satisfies Record<Destination, string>,
    hint: {
      depot: 'Each vehicle that you scan stays collected, at the depot.',
      street: 'Each vehicle that you scan goes back into service.',
      van: 'Each collected vehicle that you scan joins your load.',
    } satisfies Record<Destination, string>,
    done: {
      depot: '{{code}} is at the depot',
      street: '{{code}} is on the street',
      van: '{{code}} is in your van',
    } satisfies Record<Destination, string>,
    onBoard: 'On board',
  },
  moved: {
    depot: 'Left at a depot',
    street: 'Put back on the street',
    van: 'Loaded into a van',
  } satisfies Record<Destination, string>,
  movedToVanOf: 'Into the van of {{name}}',
  atDepot: 'At a depot',
  handover: {
    action: 'Hand over',
    title_one: 'Who takes this vehicle?',
    title_other: 'Who takes these {{count}} vehicles?',
    done: 'Load handed over',
    queued: 'Handed over',
  },
  signingOut_one: '{{count}} vehicle is still in your van. Drop it off or hand it over first.',
  signingOut_other:
    '{{count}} vehicles are still in your van. Drop them off or hand them over first.',
  leaving: {
    title_one: 'You still have {{count}} vehicle',
    title_other: 'You still have {{count}} vehicles',
    message: 'Drop your load off or hand it over. Until then your team lead sees it as still out.',
    dropOff: 'Drop off',
    keep: 'Go off duty with the load',
    finish: 'Go off duty',
  },
} as const;
