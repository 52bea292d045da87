import { clsx } from 'clsx';
import { type ReactNode, useContext, useEffect, useId, useImperativeHandle, useRef } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useFormat } from '@/store/selectors';

import { endTapGuard } from '../controls/tapGuard';
import { AppText, TABULAR } from '../display/AppText';
import { IsPreloaded } from '../layout/PreloadBoundary';
import { usePalette } from '../theme/useScheme';
import { type FieldFrame, FieldRow } from './FieldRow';
import { focusInputBelow, FormInputs } from './inputOrder';

export type BoundField<Values extends FieldValues> = { control: Control<Values>; name: Path<Values> };

export type TextFieldProps<Values extends FieldValues> = BoundField<Values> &
  FieldFrame &
  Omit<TextInputProps, 'value'> & {
    optional?: boolean;
    /** Shows where to type, and keeps the unit beside it. */
    boxed?: boolean;
    /** At the right: a unit, or a button. */
    suffix?: ReactNode;
    /** What the return key does in place of moving on. */
    onDone?: () => void;
    /** After the user has changed the text. */
    onTyped?: (text: string) => void;
  };

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  hintWarns,
  below,
  optional,
  boxed,
  suffix,
  onDone,
  onTyped,
  autoFocus,
  ...input
}: TextFieldProps<Values>) {
  const { t } = useFormat();
  const {
    field: { ref: focusHandle, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const inputs = useContext(FormInputs);
  const ref = useRef<TextInput>(null);
  const errorId = useId();
  // The input is made anew when its screen opens, since it takes the focus only then.
  const awaitsOpening = useContext(IsPreloaded) && !!autoFocus;

  useImperativeHandle(focusHandle, () => ({ focus: () => ref.current?.focus() }), []);
  useEffect(() => {
    const mounted = ref.current;
    if (mounted) inputs.add(mounted);
    return () => void (mounted && inputs.delete(mounted));
  }, [inputs, awaitsOpening]);

  // With a return key set, iOS puts it on a bar above the number pads, which have none.
  const returnKey: TextInputProps = {
    returnKeyType: onDone ? 'done' : 'next',
    inputAccessoryViewButtonLabel: t(onDone ? 'common.save' : 'common.next'),
    submitBehavior: 'submit',
    blurOnSubmit: false,
    onSubmitEditing: () => (onDone ? onDone() : ref.current && focusInputBelow(ref.current, inputs)),
  };

  return (
    <FieldRow label={label} hint={hint} hintWarns={hintWarns} below={below} error={error?.message} errorId={errorId}>
      <View className="flex-row items-center gap-2">
        <TextInput
          key={String(awaitsOpening)}
          ref={ref}
          autoFocus={autoFocus && !awaitsOpening}
          aria-label={label}
          {...(error && { 'aria-invalid': true, 'aria-describedby': errorId })}
          accessibilityHint={error?.message ?? hint}
          value={value}
          onChangeText={(text) => {
            endTapGuard();
            onChange(text);
            onTyped?.(text);
          }}
          placeholder={optional ? t('common.optional') : boxed ? undefined : t('common.typeHere')}
          placeholderTextColor={usePalette().muted}
          autoComplete="off"
          style={TABULAR}
          className={clsx(
            'min-h-11 w-16 flex-1 py-2.5 font-regular text-[1rem] text-ink web:outline-none',
            boxed ? '-ml-2 max-w-[9rem] rounded-lg bg-band px-2' : 'px-0',
          )}
          {...(!input.multiline && returnKey)}
          {...input}
        />
        {typeof suffix === 'string' ? <AppText>{suffix}</AppText> : suffix}
      </View>
    </FieldRow>
  );
}
