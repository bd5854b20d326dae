import { createAction } from '@reduxjs/toolkit';

/** Handled by both the address book and the settings, in one write. */
export const allDataDeleted = createAction('app/allDataDeleted');
