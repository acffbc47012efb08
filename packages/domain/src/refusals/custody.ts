export const custody = {
  notCollected: '{{code}} is not collected, so it is in no van or depot.',
  notInYourVan: '{{code}} is not in your van.',
} as const;
