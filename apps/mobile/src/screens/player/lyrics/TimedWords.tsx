import type { LyricsWord } from '@linnet/core/lyrics';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { AnimatedWord, type WordAnimation } from './AnimatedWord';
import { lyricsStyles } from './lyricsStyles';

/** The width of a space in the lyrics' font. */
const WORD_GAP = 5;
/** Hebrew and Arabic. */
const RIGHT_TO_LEFT_LETTER = /[\u05D0-\u05EA\u0621-\u064A\u0671-\u06D3]/;

interface TimedWordsProps {
  words: readonly LyricsWord[];
  isRightAligned: boolean;
  textStyle: StyleProp<TextStyle>;
  /** Null shows plain dimmed words in the same layout. */
  animation: WordAnimation | null;
}

/** A line whose words light up one after another. */
export function TimedWords({
  words,
  isRightAligned,
  textStyle,
  animation,
}: TimedWordsProps): ReactNode {
  const isRightToLeft = RIGHT_TO_LEFT_LETTER.test(words[0]?.text ?? '');
  const gapStyle = isRightToLeft ? styles.gapLeft : styles.gapRight;
  return (
    <View
      style={[
        isRightToLeft ? styles.rightToLeft : styles.leftToRight,
        isRightAligned !== isRightToLeft && styles.endAligned,
      ]}
    >
      {words.map((word, index) => (
        <View
          key={index}
          style={[styles.word, (word.hasSpaceAfter || index === words.length - 1) && gapStyle]}
        >
          {animation ? (
            <AnimatedWord
              word={word}
              textStyle={textStyle}
              isRightToLeft={isRightToLeft}
              {...animation}
            />
          ) : (
            <Text style={[textStyle, lyricsStyles.dimmed]}>{word.text}</Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins cancel the gap after the last word of each row.
  leftToRight: { flexDirection: 'row', flexWrap: 'wrap', marginRight: -WORD_GAP },
  rightToLeft: { flexDirection: 'row-reverse', flexWrap: 'wrap', marginLeft: -WORD_GAP },
  endAligned: { justifyContent: 'flex-end' },
  word: { maxWidth: '100%' },
  gapRight: { marginRight: WORD_GAP },
  gapLeft: { marginLeft: WORD_GAP },
});
