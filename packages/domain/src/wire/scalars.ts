import * as z from 'zod';
import { isId } from '../entities/fields';

export const id = z.string().refine(isId, 'Expected a UUID.');
export const value = z.union([z.string(), z.number(), z.boolean(), z.null()]);
