import type { TaskStatus, TaskStep, TaskType } from '@fleet/domain/task';

export const tasks = {
  type: {
    charge: 'Charge',
    repair: 'Repair',
    collect: 'Collect',
    redeploy: 'Redeploy',
    inspect: 'Inspect',
  } satisfies Record<TaskType, string>,
  status: {
    open: 'Open',
    accepted: 'Accepted',
    in_progress: 'In progress',
    done: 'Done',
    cancelled: 'Cancelled',
  } satisfies Record<TaskStatus, string>,
  step: { accepted: 'Accept', in_progress: 'Start', done: 'Complete' } satisfies Record<
    TaskStep,
    string
  >,
  name: '{{type}} {{code}}',
  stepOn: '{{step}}: {{task}}',
  confirmDone: {
    title: 'Is {{code}} done?',
    far: 'You are {{distance}} from it. This cannot be undone.',
    final: 'This cannot be undone.',
    action: 'Mark done',
  },
  completed: 'Done: {{task}}',

  views: 'Whose tasks',
  mine: 'My tasks',
  unit: 'Unit tasks',
  doneToday: 'Done today',
  field: {
    task: 'Task',
    type: 'What needs doing',
    vehicle: 'Vehicle',
    zone: 'Zone',
    assignee: 'Assignee',
    due: 'Due',
    status: 'Status',
    nextStep: 'Next step',
  },
  truncated: 'This shows the first {{limit}} tasks. Choose a zone or a unit to see the rest.',
  empty: {
    mine: { title: 'Nothing on your list', message: 'Accept a task from your unit to get going.' },
    unit: {
      title: 'No open tasks',
      message: 'New work appears here as soon as a lead creates it.',
    },
    filtered: { title: 'No tasks match', message: 'Try another zone or unit.' },
    done: {
      title: 'Nothing done yet today',
      message: 'Completed tasks are listed here until midnight.',
    },
    showUnit: 'See unit tasks',
  },

  assignee: {
    none: 'Unassigned',
    noneHint: 'Anyone in the unit can take it',
    search: 'Find a colleague',
    onDuty: 'On duty',
    offDuty: 'Off duty',
    otherUnit: 'Another unit',
    given: 'Assigned to {{name}}',
    released: 'Handed back to the unit',
  },
  due: {
    title: 'Due time',
    none: 'No due time',
    at: 'Due {{time}}',
    overdue: '{{duration}} overdue',
    overdueSince: 'Overdue since {{date}}',
    doneAt: 'Done {{time}}',
    today: 'Today',
    tomorrow: 'Tomorrow',
  },

  navigate: 'Navigate',
  openBatch: 'Open batch',
  assign: 'Assign',
  reassign: 'Reassign',
  leavesBatch: 'If its batch has an assignee, this takes the vehicle out of that batch.',
  cancel: {
    action: 'Cancel task',
    title: 'Cancel this task?',
    message: 'It leaves everyone’s list. In a batch, its vehicle counts as skipped.',
    keep: 'Keep task',
    done: 'Task cancelled',
  },

  create: {
    title: 'New task',
    findVehicle: 'Vehicle code',
    noVehicle: 'No vehicle in your zones has that code.',
    changeVehicle: 'Choose another vehicle',
    note: 'Note (optional)',
    collectHint: 'An operator can mark a vehicle collected only in a collection batch.',
    useBatch: 'Make it a batch',
    save: 'Create task',
    done: 'Task created',
  },
  onVehicle: { title: 'Open tasks', none: 'No open tasks.', unknown: 'Tasks have not loaded yet.' },
} as const;
