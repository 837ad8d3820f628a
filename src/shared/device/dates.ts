export interface DateServices {}
