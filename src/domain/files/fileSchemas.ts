import * as z from '../../libraries/zod';
import * as field from '../records/fields';
import { recordId } from '../records/fields';
import { LIMITS } from '../records/limits';
import { FILE_TYPES } from '../records/vocabulary';

export const fileSchemas = {
  attachment: z.object({
    vehicleId: recordId,
    ownerId: recordId,
    fileType: z.enum(FILE_TYPES),
    name: field.name,
    bytes: field.whole(1, LIMITS.attachmentBytes),
  }),
};
