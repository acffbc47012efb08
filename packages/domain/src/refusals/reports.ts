export const reports = {
  statusRequired: 'Choose a status.',
  noteRequired: 'Note required',
  inUseByTelemetry: 'Only the vehicle itself can report that it is in use.',
  notInCollectionBatch:
    'This vehicle is not in an active collection batch, so only a team lead can mark it collected.',
  seriousReportOpen: 'Resolve the high-severity report before this vehicle returns to service.',
  changeSuperseded: '{{name}} changed the status after you, so that change stands.',
  categoryRequired: 'Choose what is wrong.',
  severityRequired: 'Choose how serious it is.',
  photoRequired: 'Take at least one photo.',
  photoMissing: 'The photos of this report are missing. Report the issue again.',
  notAPhoto: 'This file is not a JPEG photo.',
  photoTooLarge: 'A photo can be at most {{pixels}} px on its long side and {{kilobytes}} KB.',
  reportAlreadyStarted: '{{name}} has already started on this report.',
  reportAlreadyResolved: '{{name}} has already resolved this report.',
  reportNotResolved: 'This report is still open.',
} as const;
