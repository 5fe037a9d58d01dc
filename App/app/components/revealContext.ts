import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls the form around a view until the view is in sight. */
export const RevealContext = createContext<((view: View) => void) | null>(null);
