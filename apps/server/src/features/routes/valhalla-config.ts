import { maxRouteStops } from '@fleet/domain/route';

const places = maxRouteStops + 1;
const modeLimits = {
  max_distance: 500_000,
  max_locations: places,
  max_matrix_distance: 500_000,
  max_matrix_location_pairs: places ** 2,
};

/** Valhalla's own default is millions, which each thread would reserve before its first search. */
const reservedLabels = 50_000;

/** Valhalla's generator of settings needs Python, so the ones that it insists on stand here. */
export function valhallaConfig(tilesFolder: string) {
  return {
    logging: { type: '' },
    mjolnir: {
      tile_dir: tilesFolder,
      max_cache_size: 64_000_000,
      // A city's extract lacks the country's border, which is what this would be built from.
      data_processing: { use_admin_db: false },
    },
    loki: {
      actions: ['locate', 'route', 'sources_to_targets'],
      service_defaults: {
        radius: 0,
        minimum_reachability: 50,
        search_cutoff: 35_000,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
      },
    },
    thor: {
      source_to_target_algorithm: 'select_optimal',
      max_reserved_labels_count_astar: reservedLabels,
      max_reserved_labels_count_bidir_astar: reservedLabels,
      max_reserved_labels_count_dijkstras: reservedLabels,
      max_reserved_labels_count_bidir_dijkstras: reservedLabels,
      // Without the second pass, a stop on a street that is "for access only" has no times.
      costmatrix: { allow_second_pass: true, check_reverse_connection: true },
    },
    service_limits: {
      auto: modeLimits,
      bicycle: modeLimits,
      pedestrian: {
        ...modeLimits,
        min_multimodal_walking_distance: 1,
        max_multimodal_walking_distance: 10_000,
      },
      max_reachability: 100,
      max_radius: 200,
      ...unusedLimits,
    },
    meili: unusedMapMatching,
  };
}

const unusedLimits = {
  status: { allow_verbose: false },
  skadi: { max_shape: 1, min_resample: 10 },
  isochrone: {
    max_contours: 1,
    max_time_contour: 1,
    max_distance: 1,
    max_locations: 1,
    max_distance_contour: 1,
  },
  trace: {
    max_distance: 1,
    max_gps_accuracy: 1,
    max_search_radius: 1,
    max_shape: 1,
    max_alternates: 1,
    max_alternates_shape: 1,
  },
  max_exclude_locations: 0,
  max_exclude_polygons_length: 0,
  max_exclude_polygons_vertices: 0,
  max_timedep_distance: 500_000,
  max_alternates: 0,
};

const unusedMapMatching = {
  mode: 'auto',
  customizable: [],
  default: { breakage_distance: 2000 },
  grid: { size: 500, cache_size: 1 },
};
