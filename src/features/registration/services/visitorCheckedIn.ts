import { createAction } from '@reduxjs/toolkit';

/** Dispatched after a check-in on this device. No reducer handles it; screens listen for it. */
export const visitorCheckedIn = createAction<{ visitId: string }>('registration/visitorCheckedIn');
