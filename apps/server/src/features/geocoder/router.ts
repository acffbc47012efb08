import { addressSearch } from '@fleet/domain/address';
import { positionSchema } from '@fleet/domain/geo';
import { router, run, staffProcedure } from '../../core/procedures';
import { findAddress, searchAddresses } from './service';

export const geocoderRouter = router({
  search: staffProcedure.input(addressSearch).query(run(searchAddresses)),
  reverse: staffProcedure.input(positionSchema).query(run(findAddress)),
});
