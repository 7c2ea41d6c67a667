import { screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';

const ANSWER_LABEL_PATTERN = /^([a-z]+|The sound in “[a-z]+”|Matched [AB])(, .+)?$/;
const TILE_LABEL_PATTERN = /^[a-z]+ or [a-z]+, /;

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export function getHeader(name) {
  return screen.getByRole('header', { name });
}

/** Testing Library's role queries and toBeChecked do not recognize Android's native switch. */
export function querySwitches() {
  return screen
    .queryAllByLabelText(/./)
    .filter((element) => ['RCTSwitch', 'AndroidSwitch'].includes(element.type));
}

export function getSwitch(label) {
  const element = querySwitches().find((candidate) => getLabel(candidate) === label);
  if (!element) throw new Error(`No switch is on the screen: label="${label}"`);
  return element;
}

export function isSwitchOn(label) {
  const { on, value } = getSwitch(label).props;
  return on ?? value;
}

export function getLabel(element) {
  return element.props.accessibilityLabel ?? element.props['aria-label'];
}

export function getBackgroundColor(element) {
  return StyleSheet.flatten(element.props.style).backgroundColor;
}

/** Unlike the name option of a role query, pattern is not tried on the text inside a button. */
export function queryButtonsByLabel(pattern) {
  return screen.queryAllByRole('button').filter((button) => pattern.test(getLabel(button)));
}

export function getAnswerButtons() {
  return queryButtonsByLabel(ANSWER_LABEL_PATTERN);
}

export function getTiles() {
  return queryButtonsByLabel(TILE_LABEL_PATTERN);
}

export function getQuestionLabel() {
  return getLabel(screen.getByRole('img', { name: /^Question / }));
}
