import { de } from './de';
import { en } from './en';

export const RESOURCES = { en: { translation: en }, de: { translation: de } };
