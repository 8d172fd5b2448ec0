import { idSchema } from '@rafaga/domain';

const RIDE_LINK_PATTERN = /^(?:rafaga:\/\/|https?:\/\/[^/]+\/)ride\/([^/?#]+)/;

/** Returns the ride id of `rafaga://ride/<id>` or `https://<host>/ride/<id>`, otherwise null. */
export function parseRideLink(url) {
  return idSchema.safeParse(url.match(RIDE_LINK_PATTERN)?.[1]).data ?? null;
}
