import { Table } from "sequelize-typescript";

import { TokenModel } from "./token.model.ts";

/** A token that a reset revoked. It is kept so that its device can still learn of a deletion. */
@Table({ tableName: "revoked_tokens" })
export class RevokedTokenModel extends TokenModel {}
