import { MAX_ASSISTANT_TEXT_LENGTH } from '../../constants/limits';
import { buildTextField } from './fields';

export const chatTextSchema = buildTextField(MAX_ASSISTANT_TEXT_LENGTH);
