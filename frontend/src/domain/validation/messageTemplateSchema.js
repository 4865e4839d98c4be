import { z } from 'zod';

import { isTemplateFillable } from '../messageTemplates';
import { freeTextField } from './fields';

export function buildMessageTemplateSchema(reason) {
  return z.object({
    text: freeTextField.refine((text) => isTemplateFillable(text, reason), 'unknownPlaceholder'),
  });
}
