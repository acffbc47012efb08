import { z } from 'zod';
import { email, id, name } from './fields';
import { roles } from './staff';

export const newStaffSchema = z.object({
  email,
  displayName: name,
  role: z.enum(roles),
  unitIds: z
    .array(id)
    .max(200, 'tooMany')
    .overwrite((ids) => [...new Set(ids)]),
});
export type NewStaff = z.infer<typeof newStaffSchema>;

export const staffChangeSchema = newStaffSchema
  .extend({ active: z.boolean() })
  .partial()
  .extend({ id });
export type StaffChange = z.infer<typeof staffChangeSchema>;
