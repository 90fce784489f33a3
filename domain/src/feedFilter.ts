import { regionKey } from './regions';
import type { FeedFilter, FeedRow } from './request';
import { searchWords, vehicleSearchText } from './vehicleSearch';

/** Judges a row that came by the stream or from the cache, as the server's query would. */
export function matchesFilter(row: FeedRow, filter: FeedFilter): boolean {
  const { productType, brand, region, minPrice, maxPrice, q, unbid } = filter;
  return (
    (!productType?.length || productType.includes(row.productType)) &&
    (!brand?.length || brand.includes(row.brand)) &&
    (!region?.length ||
      region.some(name => regionKey(row.region).startsWith(regionKey(name)))) &&
    row.priceMax >= (minPrice ?? 0) &&
    row.priceMin <= (maxPrice ?? Infinity) &&
    (!unbid || row.myBidStatus !== 'submitted') &&
    (!q || searchWords(q).every(word => vehicleSearchText(row).includes(word)))
  );
}
