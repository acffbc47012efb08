export const inbox = {
  unread: 'New',
  empty: {
    title: 'No notifications',
    message: 'You are told here when a task or a batch is assigned to you.',
    action: 'Open tasks',
  },
  field: { notice: 'Notification', detail: 'Details', when: 'When' },
  assignedBy: 'Assigned by {{name}}',
  taskAssigned: 'New task: {{task}}',
  batchAssigned_one: '{{batch}}: {{count}} vehicle for you',
  batchAssigned_other: '{{batch}}: {{count}} vehicles for you',
  batchExtended_one: '{{batch}}: {{count}} more vehicle',
  batchExtended_other: '{{batch}}: {{count}} more vehicles',
  statusSuperseded: 'Your change to {{code}} was replaced',
  supersededBy: 'You set “{{status}}”. {{name}} set “{{laterStatus}}” after that.',
} as const;
