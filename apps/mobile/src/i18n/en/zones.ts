export const zones = {
  map: 'Map of zones',
  new: 'New zone',
  empty: {
    title: 'No zones yet',
    message: 'Draw the area that a unit looks after. Vehicles inside it belong to that unit.',
  },
  needsUnit: {
    title: 'Make a unit first',
    message: 'Every zone belongs to a unit.',
    action: 'Open units',
  },
  editor: {
    map: 'Zone shape',
    corners_one: '{{count}} corner',
    corners_other: '{{count}} corners',
    hint: {
      draw: 'Tap the map at each corner, going round the area.',
      edit: 'Tap a corner to move or remove it. Tap a small dot to add one.',
      move: 'Tap where this corner should go.',
      zoomIn: 'Zoom in to edit the corners.',
    },
    undo: 'Undo',
    tapCentre: 'Tap at the cross',
    removeCorner: 'Remove corner',
    next: 'Name and save',
    details: 'Name and unit',
    name: 'Name',
    unit: 'Unit',
    save: 'Save zone',
    saved: 'Zone saved',
    delete: 'Delete zone',
    deleteQuestion: 'Delete {{name}}?',
    deleteMessage:
      'Its vehicles pass to any other zone that covers them. The rest stay with the unit, under “Outside zones”.',
    deleted: 'Zone deleted',
  },
} as const;
