import { sharing } from '../device/sharing';
import { wipeCaches } from '../offline/cache';

export default { wipe: (owner) => Promise.all([wipeCaches(owner), sharing.removeCopies()]) };
