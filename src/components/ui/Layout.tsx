import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { ScrollView, View, type FlexStyle, type ViewProps } from 'react-native';

import { createThemedStyles, sizes, spacing, useIsLargeText, type SpacingName } from '@/design';

export interface StackProps extends ViewProps {
  gap?: SpacingName;
  padding?: SpacingName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  flex?: boolean;
}

export function Stack({ gap = 'md', padding, align, justify, flex, style, ...props }: StackProps) {
  return (
    <View
      {...props}
      style={[
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        padding && { padding: spacing[padding] },
        flex && { flex: 1 },
        style,
      ]}
    />
  );
}

export function Row({ wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  return (
    <Stack
      gap="sm"
      align="center"
      {...props}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}

/** A `Row` whose children each take a line of their own with large text. */
export function StackingRow({
  children,
  ...props
}: Pick<StackProps, 'gap' | 'align' | 'children'>) {
  if (!useIsLargeText()) return <Row {...props}>{children}</Row>;
  return (
    <Stack gap={props.gap}>{Children.map(children, (child) => child && <Row>{child}</Row>)}</Stack>
  );
}

/** A horizontally scrolling row that extends under the screen's gutters. */
export function ScrollRow({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollRow}
      contentContainerStyle={styles.scrollRowContent}
    >
      {children}
    </ScrollView>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

export function DividedStack({ children }: PropsWithChildren) {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divider: { height: sizes.hairline, alignSelf: 'stretch', backgroundColor: colors.border },
  scrollRow: { flexGrow: 0, marginHorizontal: -sizes.gutter },
  scrollRowContent: { gap: spacing.sm, paddingHorizontal: sizes.gutter },
}));
