paths:
  /me:
    get:
      operationId: getUser
      summary: Get the signed-in user
      responses:
        '200': { $ref: '#/components/responses/UserResponse' }
        default: { $ref: './common.yaml#/components/responses/Error' }
    patch:
      operationId: updateUser
      summary: Change the signed-in user's profile
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              minProperties: 1
              properties:
                displayName: { $ref: './common.yaml#/components/schemas/Name' }
                upiId:
                  description: |
                    Also replaces the previous UPI ID in the unsettled games that the user collects
                    for. Null removes it from the profile only.
                  type: [string, 'null']
                  maxLength: 150
                isEmailEnabled: { type: boolean }
      responses:
        '200': { $ref: '#/components/responses/UserResponse' }
        default: { $ref: './common.yaml#/components/responses/Error' }
    delete:
      operationId: deleteUser
      summary: Delete the account and anonymize its memberships
      description: Refused with `owned_groups_remain` while the user owns a group.
      responses:
        '204': { $ref: './common.yaml#/components/responses/NoContent' }
        default: { $ref: './common.yaml#/components/responses/Error' }

components:
  schemas:
    User:
      type: object
      additionalProperties: false
      required:
        [id, email, displayName, upiId, plan, planPeriod, planExpiresAt, isEmailEnabled, createdAt]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        email: { type: string }
        displayName: { type: [string, 'null'] }
        upiId: { type: [string, 'null'] }
        plan: { type: string, enum: [free, player, captain, club] }
        planPeriod: { type: [string, 'null'], enum: [monthly, yearly, lifetime, null] }
        planExpiresAt: { type: [string, 'null'] }
        isEmailEnabled: { type: boolean }
        createdAt: { $ref: './common.yaml#/components/schemas/Timestamp' }

  responses:
    UserResponse:
      description: The signed-in user.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [user]
            properties:
              user: { $ref: '#/components/schemas/User' }
