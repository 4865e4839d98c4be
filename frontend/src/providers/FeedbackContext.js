import { createContext } from 'react';

/** Holds the store returned by createFeedbackStore. */
export const FeedbackContext = createContext(null);
