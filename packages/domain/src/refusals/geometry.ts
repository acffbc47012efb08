export const geometry = {
  shapeNotAnArea: 'The shape must be a Polygon or a MultiPolygon.',
  shapeMissing: 'The shape is missing.',
  shapeEmpty: 'The shape is empty.',
  shapeTooFewCorners: 'A shape needs at least 3 corners.',
  shapeTooDetailed: 'A zone can have at most {{limit}} corners. Simplify its shape.',
  shapeTooIntricate: 'The outline goes back and forth too often. Simplify it, or split the zone.',
  shapeProjected:
    'The coordinates are projected, not degrees. They must be WGS 84 (EPSG:4326) longitude and latitude.',
} as const;
