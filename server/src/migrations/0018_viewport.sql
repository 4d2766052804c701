drop function get_map_content, list_facets;
drop type counted_cell;

-- The planner inlines the SQL functions below into their callers.

-- The bits of a filter, without those that another one implies: a lower rating, and bit 17.
create function list_facets(facets integer) returns setof integer language sql immutable as $$
  select facet from generate_series(0, 17) facet
  where case
    when facet = 17 then facets = 1 << 17
    when facet in (14, 15) then (facets >> facet) & 3 = 1
    else (facets >> facet) & 1 = 1
  end
$$;

create function to_cluster_json(lat double precision, lon double precision, match_count bigint)
  returns text stable parallel safe
  return concat('{"lat":', lat::real, ',"lon":', lon::real, ',"count":', match_count, '}');

create function to_map_content(pins text, pending_pins text, clusters text)
  returns text stable parallel safe
  return concat('{"places":[', concat_ws(',', pins, pending_pins), '],"clusters":[', clusters, ']}');

-- One row: the viewer's pending places in `boxes`, separated by commas.
create function join_pending_pins(
  required_facets integer, min_rating double precision, viewer_id uuid, boxes box[]
) returns setof text language sql stable as $$
  select string_agg(summary::text, ',')
  from (
    select summary from places
    where status = 'pending' and created_by = viewer_id and point(lon, lat) <@ any (boxes)
      and matches_filters(facets, rating_avg, required_facets, min_rating)
    order by created_at desc limit 30
  ) matches
$$;

-- One row: the reply with the clusters of `place_cells`. `cell_columns` are of `cell_level`.
create function get_stored_clusters(
  required_facets integer,
  min_rating double precision,
  viewer_id uuid,
  boxes box[],
  cell_level integer,
  cell_columns integer[],
  first_row integer,
  last_row integer
) returns setof text language sql stable as $$
  select to_map_content(
    string_agg((
      select summary::text from places
      where status = 'approved' and point(lon, lat) <@ to_cell_box(cell_level, x, y)
        -- `is true` keeps this out of the index condition, where it would force a bitmap scan.
        and (point(lon, lat) <@ any (boxes)) is true
        and matches_filters(facets, rating_avg, required_facets, min_rating)
        and to_grid_x(lon) >> (24 - cell_level) = x and to_grid_y(lat) >> (24 - cell_level) = y
      limit 1
    ), ',') filter (where is_pin),
    (select * from join_pending_pins(required_facets, min_rating, viewer_id, boxes)),
    string_agg(to_cluster_json(center_lat, center_lon, match_count), ',')
      filter (where is_pin is not true and match_count > 0)
  )
  from (
    select x, y,
      coalesce(bit_count(bit_and(bitmap)), max(member_count)) as match_count,
      max(length(short_members)) as place_count,
      sum(center_lat::double precision) / count(*) as center_lat,
      sum(center_lon::double precision) / count(*) as center_lon
    from (
      select array_agg(facet) as facets, count(*) as facet_count from list_facets(required_facets) facet
    ) required, lateral (
      select x, y, member_count, center_lat, center_lon, short_members,
        case when facet_count > 1 then coalesce(short_members, (
          select members from place_cells
          where (level, x, y, facet) = (cell.level, cell.x, cell.y, cell.facet)
        )) end as bitmap
      from place_cells cell
      where member_count > 0 and level = cell_level and facet = any (required.facets)
        and x = any (cell_columns) and y between first_row and last_row
      offset 0
    ) facet_rows
    group by x, y
    having count(*) = max(facet_count)
    offset 0
  ) cells,
  -- Finding the one match of a cell scans its places, so in a full cell it stays a cluster.
  lateral (select match_count = 1 and place_count <= 500) as marker (is_pin)
$$;

-- One row: the reply with the places in `boxes` grouped by cell.
create function get_grouped_places(
  required_facets integer,
  min_rating double precision,
  viewer_id uuid,
  boxes box[],
  cell_level integer
) returns setof text language sql stable as $$
  select to_map_content(
    string_agg((
      select summary::text from places
      where status = 'approved' and grid_x >> 12 = to_grid_x(lon_sum) >> 12
        and grid_y = to_grid_y(lat_sum) and lat = lat_sum and lon = lon_sum
        and matches_filters(facets, rating_avg, required_facets, min_rating)
      limit 1
    ), ',') filter (where match_count = 1),
    (select * from join_pending_pins(required_facets, min_rating, viewer_id, boxes)),
    string_agg(to_cluster_json(lat_sum / match_count, lon_sum / match_count, match_count), ',')
      filter (where match_count > 1)
  )
  from (
    select count(*) as match_count, sum(lat) as lat_sum, sum(lon) as lon_sum
    from (
      -- A box's corners are north-east, then south-west.
      select to_grid_x((area[1])[0]) as west_x, to_grid_x((area[0])[0]) as east_x,
        to_grid_y((area[0])[1]) as north_y, to_grid_y((area[1])[1]) as south_y
      from unnest(boxes) area
      offset 0
    ) bounds, lateral (
      select grid_x, grid_y, lat, lon from places
      where status = 'approved'
        and grid_x >> 12 = any (array(select generate_series(west_x >> 12, east_x >> 12)))
        and grid_y between north_y and south_y and grid_x between west_x and east_x
        and matches_filters(facets, rating_avg, required_facets, min_rating)
      offset 0
    ) matches
    group by grid_x >> (24 - cell_level), grid_y >> (24 - cell_level)
  ) cells
$$;

-- The reply with every place as a pin, or no row when there are more than `max_pin_count`.
create function get_all_pins(
  required_facets integer,
  min_rating double precision,
  viewer_id uuid,
  boxes box[],
  max_pin_count integer
) returns setof text language sql stable as $$
  select to_map_content(
    string_agg(summary::text, ','),
    (select * from join_pending_pins(required_facets, min_rating, viewer_id, boxes)),
    null
  )
  from (
    select summary from unnest(boxes) area, places
    where status = 'approved' and point(lon, lat) <@ area
      and matches_filters(facets, rating_avg, required_facets, min_rating)
    limit max_pin_count + 1
  ) matches
  having count(*) <= max_pin_count
$$;
