import { type ClassValue, clsx } from 'clsx';
import { twMerge } from 'tailwind-merge';

/** Joins class names. Where two set the same property, the later one wins. */
export function mergeClasses(...classValues: ClassValue[]): string {
  return twMerge(clsx(classValues));
}
