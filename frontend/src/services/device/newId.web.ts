// Not the browser's own, which is missing on a plain-HTTP address in a local network.
export { v4 as newId } from 'uuid';
