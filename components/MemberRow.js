import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { size, space } from '../constants/theme';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { MemberName } from './MemberName';
import { Row, Stack } from './Stack';
import { Touchable } from './Touchable';

/** A member who opens their profile when pressed. `children` go at the end, and may be buttons. */
export function MemberRow({ member, detail = `@${member.username}`, avatarSize, nameVariant, onPress, children }) {
  const navigation = useNavigation();
  const openProfile = () => navigation.navigate('Member', { memberId: member.id });
  return (
    <Row>
      <Touchable role="link" label={member.displayName} onPress={onPress ?? openProfile} style={styles.member}>
        <Avatar member={member} size={avatarSize} />
        <Stack grow gap="none">
          <MemberName member={member} variant={nameVariant} lines={2} />
          {detail && (
            <AppText tone="faint" numberOfLines={2}>
              {detail}
            </AppText>
          )}
        </Stack>
      </Touchable>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  member: { flex: 1, minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
});
