import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { CARD_RADIUS, GAP } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import type { Plan } from "@/services/billing";
import { PLAN_NAMES } from "@/services/entitlement/describe-subscription";

interface PlanOptionProps {
  plan: Plan;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanOption({ plan, isSelected, onSelect }: PlanOptionProps) {
  const { colors } = useTheme();
  const borderColor = isSelected ? colors.accent : colors.card;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, { backgroundColor: colors.card, borderColor }]}
    >
      <Icon
        name={isSelected ? "checkmark-circle" : "ellipse-outline"}
        size={24}
        color={isSelected ? "accent" : "muted"}
      />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{PLAN_NAMES[plan.id]}</AppText>
        <AppText variant="caption" color="muted">
          {plan.id === "yearly" ? `${plan.pricePerMonth} a month` : "Cancel any time"}
        </AppText>
      </View>
      <AppText variant="bodyStrong">{plan.price}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    padding: 14,
    borderRadius: CARD_RADIUS,
    borderWidth: 2,
  },
  text: { flex: 1 },
});
