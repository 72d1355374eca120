import { Image } from 'expo-image'
import { View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { Button } from '#app/components/common/button.jsx'
import { Field } from '#app/components/common/field.jsx'
import { Icon } from '#app/components/common/icon.jsx'
import { OptionGroup, OptionRow } from '#app/components/common/option-row.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { buildTestCameraPath } from '#app/routes.js'
import { createThemedStyles } from '#app/styles/theme.jsx'
import { LOOK_IDS, LOOKS, sortLooks } from '#shared/looks/catalog.js'
import bwSample from '#shared/looks/samples/dogs-bw.webp'
import normalSample from '#shared/looks/samples/dogs-normal.webp'
import retroSample from '#shared/looks/samples/dogs-retro.webp'
import { sizes, spacing } from '#shared/tokens.js'

import { toggleLook } from './event-rules.js'

const SAMPLES = { normal: normalSample, retro: retroSample, bw: bwSample }

function LookCheckbox ({ look, isChecked, onPress }) {
  const styles = useStyles()
  const { label } = LOOKS[look]

  return (
    <Touchable role='checkbox' aria-label={label} aria-checked={isChecked} onPress={onPress} style={styles.look}>
      <Image source={SAMPLES[look]} accessibilityLabel='' style={styles.sample} />
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon name='check' size={20} color='accentForeground' />}
      </View>
      <Text variant='label' color='text' maxFontSizeMultiplier={1.6}>{label}</Text>
    </Touchable>
  )
}

export function LooksFields ({ rules, errors, onChange }) {
  const styles = useStyles()
  const navigate = useNavigate()

  return (
    <>
      <Field error={errors.allowed_looks}>
        <View style={styles.looks}>
          {LOOK_IDS.map(look => (
            <LookCheckbox
              key={look}
              look={look}
              isChecked={rules.allowed_looks.includes(look)}
              onPress={() => onChange(toggleLook({ rules, look }))}
            />
          ))}
        </View>
      </Field>
      {rules.allowed_looks.length > 0 && (
        <Field label='Guests start on'>
          <OptionGroup label='Guests start on'>
            {sortLooks(rules.allowed_looks).map(look => (
              <OptionRow
                key={look}
                title={LOOKS[look].name}
                description={LOOKS[look].description}
                isSelected={rules.default_look === look}
                onPress={() => onChange({ default_look: look })}
              />
            ))}
          </OptionGroup>
        </Field>
      )}
      <Button
        label='Try the test camera'
        variant='secondary'
        icon='camera-outline'
        onPress={() => navigate(buildTestCameraPath({ look: rules.default_look }))}
      />
    </>
  )
}

const useStyles = createThemedStyles(colors => ({
  looks: { flexDirection: 'row', gap: spacing.sm },
  look: { flex: 1, gap: spacing.sm },
  sample: { aspectRatio: 3 / 4, backgroundColor: colors.divider },
  box: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: spacing.xl,
    height: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.border,
    borderColor: colors.text,
    backgroundColor: colors.paper
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent }
}))
