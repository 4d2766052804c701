import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type NativeProduct = { id: string; price: number; formattedPrice: string };

export type NativePurchase = { id: string; receipt: string; isFinished: boolean };

/** `status` is "purchased", which comes with `purchase`, or "pending" or "cancelled". */
export type NativePurchaseResult = { status: string; purchase?: NativePurchase };

export interface Spec extends TurboModule {
  getProducts(productIds: string[]): Promise<NativeProduct[]>;
  purchaseProduct(productId: string, accountId: string): Promise<NativePurchaseResult>;
  getPurchases(): Promise<NativePurchase[]>;
  /** Also resolves when the user dismisses the store's sign-in prompt. */
  syncPurchases(): Promise<void>;
  finishPurchase(purchaseId: string): Promise<void>;
  openSubscriptionSettings(): Promise<void>;
  readonly onPurchasesChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TractionBilling');
