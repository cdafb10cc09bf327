paths:
  /invites/join:
    post:
      operationId: joinGroup
      summary: Join the group that has an invite code
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [inviteCode]
              properties:
                inviteCode: { $ref: './common.yaml#/components/schemas/Code' }
      responses:
        '200': { $ref: './groups.yaml#/components/responses/GroupResponse' }
        default: { $ref: './common.yaml#/components/responses/Error' }
