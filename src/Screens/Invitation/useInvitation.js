import { useState } from 'react';

/** @typedef {{server: string, invite: string}} Invitation */

/** The invitation in hand. The phone app is given one only by its camera. */
export const useInvitation = () => useState(/** @type {Invitation | null} */ (null));
