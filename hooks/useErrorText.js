import { describeError, translateSentence } from '../services/ErrorService';

const errorText = { describeError, translateSentence };

export const useErrorText = () => errorText;
