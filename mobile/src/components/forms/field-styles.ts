import { createStylesHook, radii, sizes, space, textStyles } from '@/theme';

export const useFieldStyles = createStylesHook((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.control,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingVertical: 14,
    paddingHorizontal: 14,
    color: colors.text,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    // The frame draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  icon: { marginLeft: space.lg, marginRight: -space.xs },
}));
