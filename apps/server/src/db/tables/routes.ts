export type RoutesTables = object;
