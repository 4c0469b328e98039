import {useEffect, useReducer, useState} from 'react';
import {
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  Text,
  View,
} from 'react-native';
import {useSystemColours} from '../system_colours';

/** A handle in the screen's left margin that opens the fakes' controls. */
export default function DevPanel({registry}) {
  const colours = useSystemColours();
  const [isOpen, setIsOpen] = useState(false);
  const [, rerender] = useReducer(renderCount => renderCount + 1, 0);
  useEffect(() => registry.subscribe(rerender), [registry]);
  const closePanel = () => setIsOpen(false);

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Developer panel"
        onPress={() => setIsOpen(true)}
        style={styles.handle}>
        <View style={styles.handleMark} />
      </Pressable>
    );
  }
  return (
    <Modal transparent aria-label="Developer panel" onRequestClose={closePanel}>
      <Pressable
        role="button"
        aria-label="Close developer panel"
        onPress={closePanel}
        style={styles.backdrop}
      />
      <ScrollView
        contentInsetAdjustmentBehavior="automatic"
        style={[styles.panel, {backgroundColor: colours.surface}]}
        contentContainerStyle={styles.content}>
        <Text role="heading" style={[styles.title, {color: colours.text}]}>
          Developer panel
        </Text>
        {registry.listStates().map(state => (
          <ChipGroup key={state.name} role="radiogroup" label={state.label}>
            {state.values.map(value => (
              <Chip
                key={value}
                role="radio"
                label={value}
                isSelected={value === state.value}
                onPress={() => registry.setState(state.name, value)}
              />
            ))}
          </ChipGroup>
        ))}
        <ChipGroup role="group" label="Actions">
          {registry.listActions().map(action => (
            <Chip
              key={action.name}
              role="button"
              label={action.label}
              onPress={() => {
                closePanel();
                action.run();
              }}
            />
          ))}
        </ChipGroup>
      </ScrollView>
    </Modal>
  );
}

function ChipGroup({role, label, children}) {
  const colours = useSystemColours();
  return (
    <View>
      <Text style={[styles.label, {color: colours.textSecondary}]}>
        {label}
      </Text>
      <View role={role} aria-label={label} style={styles.chips}>
        {children}
      </View>
    </View>
  );
}

function Chip({role, label, isSelected, onPress}) {
  const colours = useSystemColours();
  const backgroundColor = isSelected ? colours.accent : colours.inset;
  const color = isSelected ? colours.surface : colours.text;
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, {backgroundColor}]}>
      <Text style={[styles.label, {color}]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    left: 0,
    top: '62%',
    width: 12,
    height: 44,
    justifyContent: 'center',
  },
  handleMark: {
    width: 3,
    height: 28,
    borderTopRightRadius: 3,
    borderBottomRightRadius: 3,
    backgroundColor: 'rgba(128, 128, 128, 0.3)',
  },
  backdrop: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    backgroundColor: 'rgba(0, 0, 0, 0.35)',
  },
  panel: {width: 340, maxWidth: '85%'},
  content: {padding: 16, gap: 16},
  title: {fontFamily: 'Inter-SemiBold', fontSize: 17},
  label: {fontFamily: 'Inter-Medium', fontSize: 13},
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6},
  chip: {
    minWidth: 44,
    minHeight: 44,
    paddingHorizontal: 12,
    borderRadius: 12,
    justifyContent: 'center',
  },
});
