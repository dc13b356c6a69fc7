export { ChoiceField } from './ChoiceField';
export { DateField } from './DateField';
export { FieldFrame, type FieldProps } from './FieldFrame';
export { FormScreen, SubmitBar } from './FormScreen';
export { LocationField } from './LocationField';
export { SwitchField } from './SwitchField';
export { TextField } from './TextField';
export { useAppForm, type AppForm, type Typed } from './useAppForm';
