import type { BatchItemState, BatchStatus, BatchType } from '@fleet/domain/batch';

export const batches = {
  type: {
    charging: 'Charging',
    maintenance: 'Maintenance',
    collection: 'Collection',
  } satisfies Record<BatchType, string>,
  name: {
    charging: 'Charging batch',
    maintenance: 'Maintenance batch',
    collection: 'Collection batch',
  } satisfies Record<BatchType, string>,
  status: {
    draft: 'Draft',
    active: 'Active',
    completed: 'Completed',
    cancelled: 'Cancelled',
  } satisfies Record<BatchStatus, string>,
  itemState: { pending: 'Not done', done: 'Done', skipped: 'Skipped' } satisfies Record<
    BatchItemState,
    string
  >,
  progress: '{{finished}} of {{total}}',
  vehicles_one: '{{count}} vehicle',
  vehicles_other: '{{count}} vehicles',
  field: {
    batch: 'Batch',
    type: 'Batch type',
    unit: 'Unit',
    progress: 'Progress',
    created: 'Created',
    skipReason: 'Reason for skipping',
  },

  views: 'Which batches',
  open: 'In progress',
  finished: 'Finished',
  empty: {
    open: {
      title: 'No batches in progress',
      message: 'A team lead groups vehicles into a batch for one round.',
    },
    finished: {
      title: 'No finished batches',
      message: 'Completed and cancelled batches are kept here.',
    },
  },

  buildRoute: 'Build route',
  activate: 'Start batch',
  draftNotice: 'Nobody is notified and no vehicle is reserved until this draft is started.',
  completed: 'Batch completed',
  outcome: '{{done}} done, {{skipped}} skipped',
  doneItem: 'Done: {{code}}',
  removeItem: 'Remove {{code}}',
  noItems: { title: 'No vehicles here', message: 'They were removed, or moved to other work.' },
  cancel: {
    action: 'Cancel batch',
    title: 'Cancel this batch?',
    message: 'Work that is done stays done. The other vehicles become free for another batch.',
    keep: 'Keep batch',
    done: 'Batch cancelled',
  },
  skip: {
    action: 'Skip',
    title: 'Skip {{code}}',
    reason: 'Reason',
    save: 'Skip vehicle',
    common: {
      notFound: 'Not found',
      noAccess: 'Cannot reach it',
      inUse: 'Being ridden',
      notNeeded: 'No longer needed',
    },
  },
  conflict: {
    title_one: '{{count}} vehicle skipped',
    title_other: '{{count}} vehicles skipped',
    message_one: '{{codes}} is already in an active batch.',
    message_other: 'Already in an active batch: {{codes}}',
    andMore: '{{codes}} and {{more}} more',
  },

  create: {
    title: 'New batch',
    next_zero: 'Choose vehicles',
    next_one: 'Continue with {{count}} vehicle',
    next_other: 'Continue with {{count}} vehicles',
    save: 'Create batch',
    saveDraft: 'Save as draft',
  },
  add: {
    title: 'Add to batch',
    vehicles: 'Add vehicles',
    save_zero: 'Choose vehicles',
    save_one: 'Add {{count}} vehicle',
    save_other: 'Add {{count}} vehicles',
    done_one: '{{count}} vehicle added',
    done_other: '{{count}} vehicles added',
    older: 'Show older batches',
    none: 'No batch is in progress. Start a new one with these vehicles.',
  },
  pick: {
    ways: 'How to choose vehicles',
    filter: 'Filter',
    lasso: 'Lasso',
    selected: 'Selected ({{total}})',
    selectAll: 'Select {{total}}',
    clear: 'Clear selection',
    inBatch: 'In a batch',
    noMatch: {
      title: 'No vehicles match',
      message: 'Widen the filters to see more.',
      action: 'Show all vehicles',
    },
    nothing: {
      title: 'Nothing selected',
      message:
        'Tick vehicles under Filter, draw around them under Lasso, or scan them in bulk and choose Add to batch.',
      scan: 'Scan vehicles',
    },
    map: 'Map of the vehicles that match',
    canvas: 'Drawing area',
    draw: 'Draw lasso',
    drawing: 'Draw a loop around the vehicles.',
    caught_zero: 'No matching vehicles in that loop',
    caught_one: '{{count}} vehicle in the loop',
    caught_other: '{{count}} vehicles in the loop',
  },
} as const;
